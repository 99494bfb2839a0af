/** Node's own `require`, which loads ES modules and is clear of Expo's polyfills. */
export const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
