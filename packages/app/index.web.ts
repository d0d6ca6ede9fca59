// Started outside the bundle's top level. A stack trace that includes it makes V8 parse the whole
// bundle again, and react-native-web causes one as it starts.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would be hoisted
queueMicrotask(() => require("expo-router/entry"));
