/** Records its lines. A line ends only when `finishLine` is called. */
export class RecordingSpeaker {
  lines = [];
  stopCount = 0;
  hasEngine = true;

  speak(text) {
    this.lines.push(text);
    return new Promise((resolve, reject) =>
      Object.assign(this, { finishLine: resolve, failLine: reject }),
    );
  }

  stop() {
    this.stopCount++;
  }

  async isAvailable() {
    return this.hasEngine;
  }
}
