// React Native defines `self`, and zrender reads it.
globalThis.self = globalThis;
