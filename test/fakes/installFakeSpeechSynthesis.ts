/** Runs in the browser. Replaces Web Speech with voices for `locales` that record their lines. */
export function installFakeSpeechSynthesis(locales) {
  window.spokenLines = [];
  window.SpeechSynthesisUtterance = class {
    constructor(text) {
      this.text = text;
    }
  };
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      getVoices: () => locales.map(lang => ({ lang, localService: true })),
      addEventListener() {},
      cancel() {},
      speak({ text, lang, rate, onend }) {
        window.spokenLines.push({ text, lang, rate });
        queueMicrotask(onend);
      },
    },
  });
}
