/** Submits an HTML form as a browser without scripts would. */
import Encoding from "encoding-japanese";
import { SiteError } from "../errors";
import { resolveUrl, type SiteRequest } from "./http-session";
import {
  parseEncodingLabel,
  splitSelection,
  type Page,
  type PageEncoding,
  type Selection,
} from "./page";

type FormEntry = [name: string, value: string];

const UNSUBMITTED_INPUT_TYPES = ["submit", "button", "image", "reset", "file"];

function getOptionValue(option: Selection): string {
  return option.attr("value") ?? option.text().trim();
}

function getDefaultValue(control: Selection): string | undefined {
  if (control.attr("disabled") !== undefined) return undefined;
  const tagName = control.prop("tagName");
  if (tagName === "TEXTAREA") return control.text();
  if (tagName === "SELECT") {
    const options = splitSelection(control.find("option"));
    const option = options.findLast((candidate) => candidate.attr("selected")) ?? options[0];
    return option && getOptionValue(option);
  }
  const type = control.attr("type")?.toLowerCase() ?? "text";
  if (UNSUBMITTED_INPUT_TYPES.includes(type)) return undefined;
  if (type === "checkbox" || type === "radio") {
    return control.attr("checked") && (control.attr("value") ?? "on");
  }
  return control.attr("value") ?? "";
}

function listEntries(form: Selection, values: Map<string, string>): FormEntry[] {
  const entries: FormEntry[] = [];
  const unmatchedNames = new Set(values.keys());
  for (const control of splitSelection(form.find("input, select, textarea"))) {
    const name = control.attr("name");
    // A radio group shares one name, whose value is sent once.
    if (!name || (values.has(name) && !unmatchedNames.has(name))) continue;
    unmatchedNames.delete(name);
    const value = values.get(name) ?? getDefaultValue(control);
    if (value !== undefined) entries.push([name, value]);
  }
  if (unmatchedNames.size > 0) {
    throw new SiteError(
      "unrecognized_page",
      `The form has no field ${[...unmatchedNames].join(", ")}`,
    );
  }
  return entries;
}

function listButtonEntries(button: Selection | undefined): FormEntry[] {
  const name = button?.attr("name");
  if (!button || !name) return [];
  if (button.attr("type")?.toLowerCase() !== "image") return [[name, button.attr("value") ?? ""]];
  return [
    [`${name}.x`, "0"],
    [`${name}.y`, "0"],
  ];
}

function encodeShiftJisComponent(text: string): string {
  // Browsers send a character that the form's encoding lacks as a numeric character reference.
  const options = { from: "UNICODE", to: "SJIS", fallback: "html-entity" } as const;
  return Encoding.urlEncode(Encoding.convert(Encoding.stringToCode(text), options));
}

function encodeEntries(entries: FormEntry[], encoding: PageEncoding): string {
  if (encoding === "utf-8") return new URLSearchParams(entries).toString();
  return entries.map((entry) => entry.map(encodeShiftJisComponent).join("=")).join("&");
}

interface FormSubmission {
  form: Selection;
  button?: Selection;
  /** Replaces the default values of these controls, each of which must exist. */
  values: Map<string, string>;
}

export function buildFormRequest(
  page: Page,
  { form, button, values }: FormSubmission,
): SiteRequest {
  const encoding = parseEncodingLabel(form.attr("accept-charset")) ?? page.encoding;
  const body = encodeEntries(
    [...listEntries(form, values), ...listButtonEntries(button)],
    encoding,
  );
  const url = resolveUrl(button?.attr("formaction") ?? form.attr("action") ?? "", page.url);
  if (form.attr("method")?.toLowerCase() === "post") return { url, body, referrer: page.url };
  url.search = body;
  return { url, referrer: page.url };
}

/** Returns undefined if `scope` lacks the form or its button, or if the button is disabled. */
export function findForm(
  scope: Selection,
  selectors: { form: string; button?: string },
): Omit<FormSubmission, "values"> | undefined {
  const form = scope.find(selectors.form).first();
  if (form.length === 0) return undefined;
  if (selectors.button === undefined) return { form };
  const button = form.find(selectors.button).first();
  return button.length > 0 && button.attr("disabled") === undefined ? { form, button } : undefined;
}
