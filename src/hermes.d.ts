/// <reference lib="es2023.array" />
/// <reference lib="es2024.string" />

// Hermes provides this global, and React Native's types omit it.
declare function atob(base64Text: string): string;
