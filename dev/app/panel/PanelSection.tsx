import type { ReactNode } from "react";
import type { PanelAction } from "./controls";

interface PanelSectionProps {
  title: string;
  /** Disables the section while it runs, and then shows its result. */
  action?: PanelAction;
  children: ReactNode;
}

export function PanelSection({ title, action, children }: PanelSectionProps) {
  return (
    <fieldset disabled={action?.isPending}>
      <legend>{title}</legend>
      {children}
      {action?.data && <output>{action.data}</output>}
      {action?.error && <output className="failure">{action.error.message}</output>}
    </fieldset>
  );
}
