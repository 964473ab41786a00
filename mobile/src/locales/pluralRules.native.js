// Hermes has no Intl.PluralRules, and without it i18next writes «5 дня».
import 'intl-pluralrules';
