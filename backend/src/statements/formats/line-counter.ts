/** Converts offsets to one-based line numbers in a single pass over the text. */
export class LineCounter {
  private lineNumber = 1;
  private lineBreakOffset: number;

  constructor(private readonly text: string) {
    this.lineBreakOffset = text.indexOf("\n");
  }

  /** `offset` must not decrease between calls. */
  getLineNumber(offset: number): number {
    while (this.lineBreakOffset !== -1 && this.lineBreakOffset < offset) {
      this.lineNumber += 1;
      this.lineBreakOffset = this.text.indexOf("\n", this.lineBreakOffset + 1);
    }
    return this.lineNumber;
  }
}
