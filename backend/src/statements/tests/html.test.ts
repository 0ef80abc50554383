import { expect, it } from "vitest";
import { runToCompletion } from "../../common/resumable";
import { readStatementPages } from "../read-statement";
import {
  BANK_HEADER,
  captureError,
  DEFAULT_OPTIONS,
  readAmounts,
  readLines,
  readRows,
} from "./read-text";

const LINES = [BANK_HEADER, "2026/11/02,電気,200,,800", "2026/11/05,給与,,500,1300"];
const toRow = (line) =>
  `<tr>${line
    .split(",")
    .map((cell) => `<td>${cell}</td>`)
    .join("")}</tr>`;
const toTable = (...lines) => `<table>${lines.map(toRow).join("\n")}</table>`;

it.each([
  ["a plain table", toTable(...LINES)],
  [
    "a table inside a layout table",
    `<table><tr><td>外貨預金</td><td>${toTable(...LINES)}</td></tr></table>`,
  ],
  ["a header in a table of its own", toTable(LINES[0]) + toTable(...LINES.slice(1))],
  ["omitted end tags", toTable(...LINES).replace(/<\/t[dr]>/g, "")],
  [
    "unrelated tables around it",
    toTable("支店,架空") + toTable(...LINES) + toTable("2026/11/01,お知らせ"),
  ],
])("reads %s like the same CSV", (_name, body) => {
  expect(readLines([`<!DOCTYPE html><html><body>${body}</body></html>`])).toEqual(readLines(LINES));
});

it("reads the visible text of a cell", () => {
  const cell = "<a>A&amp;B</a><br>&nbsp;店<script>track()</script>";
  expect(readLines([toTable(BANK_HEADER, `2026/11/02,${cell},200,,800`)]).rows[0].description).toBe(
    "A&B 店",
  );
});

it("applies a date that spans rows to each of them", () => {
  const lines = [
    "<table>",
    toRow(BANK_HEADER),
    "<tr><td rowspan=2>2026/11/02<td>A<td>200<td><td>800",
    "<tr><td>B<td>100<td><td>700",
    "</table>",
  ];
  expect(readRows(lines)).toEqual([
    ["2026-11-02", -200, "A"],
    ["2026-11-02", -100, "B"],
  ]);
});

it("aligns a heading that spans two columns", () => {
  const lines = [
    "<table><tr><th>日付<th>内容<th colspan=2>ポイント利用・獲得<th>備考</tr>",
    toRow("2026<br>11/28,A,利用,120,"),
    "</table>",
  ];
  expect(readAmounts(lines)).toEqual([-120]);
});

it("orders the rows of several pages as one statement", () => {
  const pages = [toTable(LINES[0], LINES[2]), toTable(LINES[0], LINES[1])].map((page) =>
    Buffer.from(page),
  );
  expect(runToCompletion(readStatementPages(pages, DEFAULT_OPTIONS))).toEqual(readLines(LINES));
});

it("refuses a later page that is not a statement", () => {
  const pages = [toTable(...LINES), "<p>タイムアウトしました</p>"].map((page) => Buffer.from(page));
  expect(() => runToCompletion(readStatementPages(pages, DEFAULT_OPTIONS))).toThrow("No header");
});

it("refuses a page that ends inside the table", () => {
  expect(captureError([toTable(...LINES).slice(0, -20)]).code).toBe("statement_malformed");
});

it("names the line of a damaged row", () => {
  expect(captureError([toTable(...LINES, "2026/11/06,A,abc,,1")]).lineNumber).toBe(4);
});
