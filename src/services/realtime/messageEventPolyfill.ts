/** partysocket re-dispatches messages as MessageEvent. Remove when React Native defines it. */
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, options: { data: unknown }) {
    super(type);
    this.data = options.data;
  }
}

if (typeof MessageEvent === 'undefined') {
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}

export {};
