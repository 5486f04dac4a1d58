// Hermes, the phones' engine, cannot be relied on for anything after ES2023, so tsconfig.json stops there.
// A dependency's types can bring a later library back in. `npm run types` then fails on these lines.

// @ts-expect-error ES2024
void Object.groupBy;
// @ts-expect-error ES2024
void ''.toWellFormed;
// @ts-expect-error ES2025
void new Set().union;
// @ts-expect-error ES2025
void [].values().map;
// @ts-expect-error ES2025
void Iterator.from;
