export const PluralRules = Intl.PluralRules;
