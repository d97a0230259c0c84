export const countries = ['dk', 'de'] as const;
export type Country = (typeof countries)[number];

/** Denmark and Germany keep the same clock, so one zone serves every workshop. */
export const workshopTimeZone = 'Europe/Copenhagen';

export const standardVatPercent: Record<Country, number> = { dk: 25, de: 19 };

export const postalCodeDigits: Record<Country, number> = { dk: 4, de: 5 };
