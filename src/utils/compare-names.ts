/** Orders names in the device's language. Hermes builds a collator for every call of `localeCompare`. */
export const compareNames = new Intl.Collator().compare;
