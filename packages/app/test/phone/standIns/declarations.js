const FUNCTION =
  /\b(Async)?Function\("(\w+)"\) \{ ?\(?((?:\w+: [\w<>?]+(?:, )?)*)/g;

const quotedIn = text => [...text.matchAll(/"(\w+)"/g)].map(([, name]) => name);

const typesIn = parameters =>
  [...parameters.matchAll(/: ([\w<>?]+)/g)].map(([, type]) => type);

/** Reads what an Expo module declares from its Kotlin or Swift source. */
export const readDeclarations = source => ({
  name: source.match(/\bName\("(\w+)"\)/)[1],
  events: quotedIn(source.match(/\bEvents\(([^)]*)\)/)?.[1] ?? ''),
  functions: [...source.matchAll(FUNCTION)].map(
    ([, prefix, name, parameters]) => ({
      name,
      isAsync: Boolean(prefix),
      types: typesIn(parameters).filter(type => type !== 'Promise')
    })
  )
});

/** Where our module's definition is, from the app's folder. */
export const MODULE_SOURCES = {
  android:
    'modules/fullquiet-phone/android/src/main/java/org/fullquiet/phone/PhoneModule.kt',
  ios: 'modules/fullquiet-phone/ios/PhoneModule.swift'
};
