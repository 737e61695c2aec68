export const COMMAND_TERMINATOR = '\r';

/** Spaces abort a running command. A carriage return would repeat the previous command. */
export const INTERRUPT_TEXT = '    ';

const PROMPT = '>';

/** A 4,095-byte message with headers and spaces needs about 24,000 characters. */
const MAX_REPLY_LENGTH = 32_768;

/** Reassembles text that arrives in arbitrary chunks into replies that end at the prompt. */
export class ReplyBuffer {
  private pendingText = '';

  /** Returns the replies that `chunk` completes, without their prompts. */
  appendChunk(chunk: string): string[] {
    const replies = (this.pendingText + chunk).split(PROMPT);
    this.pendingText = (replies.pop() ?? '').slice(-MAX_REPLY_LENGTH);
    return replies;
  }
}
