import type { ComponentProps } from "react";
import { QueryContent, Screen } from "@/components/ui";

interface PendingScreenProps extends Pick<ComponentProps<typeof QueryContent>, "query"> {
  title: string;
}

/** Shows the loading or error state of a query without data, in place of a form that needs it. */
export function PendingScreen({ title, query }: PendingScreenProps) {
  return (
    <Screen title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
