const INITIAL_CAPACITY = 64 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** A growing buffer of big-endian values. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(INITIAL_CAPACITY);
  private view = new DataView(this.buffer.buffer);

  writeInt8(value: number) {
    const offset = this.append(1);
    this.view.setInt8(offset, value);
  }

  writeInt16(value: number) {
    const offset = this.append(2);
    this.view.setInt16(offset, value);
  }

  writeInt32(value: number) {
    const offset = this.append(4);
    this.view.setInt32(offset, value);
  }

  writeFloat32(value: number) {
    const offset = this.append(4);
    this.view.setFloat32(offset, value);
  }

  writeFloat64(value: number) {
    const offset = this.append(8);
    this.view.setFloat64(offset, value);
  }

  writeText(text: string) {
    const offset = this.append(text.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
    this.length = offset + this.buffer.write(text, offset);
  }

  overwriteInt32(offset: number, value: number) {
    this.view.setInt32(offset, value);
  }

  /** Returns a copy of the content and empties the buffer. */
  takeBytes() {
    const bytes = Buffer.from(this.buffer.subarray(0, this.length));
    this.length = 0;
    return bytes;
  }

  /** Returns the offset of the added bytes. It may replace `buffer` and `view`. */
  private append(byteCount: number) {
    const offset = this.length;
    this.length += byteCount;
    if (this.length > this.buffer.length) {
      this.buffer = Buffer.concat([this.buffer], this.length * 2);
      this.view = new DataView(this.buffer.buffer);
    }
    return offset;
  }
}
