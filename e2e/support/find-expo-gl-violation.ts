import limits from './expo-gl-limits.json';

type ByName<Value> = Partial<Record<string, Value>>;

const allowedArgumentCounts: ByName<number[]> = limits.allowedArgumentCounts;
const maxArgumentCounts: ByName<number> = limits.maxArgumentCounts;
const nonNullArgumentIndices: ByName<number> = limits.nonNullArgumentIndices;
const requiredArgumentTypes: ByName<{ index: number; type: string }> = limits.requiredArgumentTypes;
const ignoredPixelStoreValues: Record<string, number[]> = limits.ignoredPixelStoreValues;

function findEnumName(names: string[], value: unknown) {
  return names.find((name) => Reflect.get(WebGL2RenderingContext, name) === value);
}

function getTypeName(value: unknown) {
  return value?.constructor.name ?? String(value);
}

/** The name of a `pixelStorei` parameter that expo-gl ignores, or undefined for one that it supports. */
export function findIgnoredPixelStoreName(parameter: unknown) {
  return findEnumName(Object.keys(ignoredPixelStoreValues), parameter);
}

/** Says why expo-gl would reject or misread a WebGL call. Returns undefined for a supported call. */
export function findExpoGlViolation(methodName: string, args: unknown[]) {
  if (limits.throwingMethods.includes(methodName)) return 'is not implemented';

  const isAllowedCount = allowedArgumentCounts[methodName]?.includes(args.length) ?? true;
  if (!isAllowedCount || args.length > (maxArgumentCounts[methodName] ?? Infinity)) {
    return `does not support ${args.length} arguments`;
  }

  const nonNullIndex = nonNullArgumentIndices[methodName];
  if (nonNullIndex !== undefined && args[nonNullIndex] === null)
    return `does not support null at index ${nonNullIndex}`;

  const required = requiredArgumentTypes[methodName];
  if (required && getTypeName(args[required.index]) !== required.type) {
    return `requires a ${required.type} at index ${required.index}`;
  }

  if (methodName.startsWith('tex')) {
    const sourceType = getTypeName(args.at(-1));
    if (limits.unsupportedTextureSources.includes(sourceType)) return `does not support the source type ${sourceType}`;
  }

  if (methodName === 'getParameter') {
    const name = findEnumName(limits.throwingParameters, args[0]);
    if (name) return `does not support ${name}`;
  }

  if (methodName === 'pixelStorei') {
    const name = findIgnoredPixelStoreName(args[0]);
    if (name && !ignoredPixelStoreValues[name].includes(Number(args[1]))) return `ignores ${name} = ${args[1]}`;
  }

  return undefined;
}
