/** `region` is an ISO 3166 code. */
export const HELPLINES = [
  {
    region: "US",
    country: "United States",
    service: "SAMHSA National Helpline",
    phoneNumber: "1-800-662-4357",
    emergencyNumber: "911",
  },
  {
    region: "GB",
    country: "United Kingdom",
    service: "Drinkline",
    phoneNumber: "0300 123 1110",
    emergencyNumber: "999",
    hasLimitedHours: true,
  },
  {
    region: "IE",
    country: "Ireland",
    service: "HSE Drugs and Alcohol Helpline",
    phoneNumber: "1800 459 459",
    emergencyNumber: "112",
    hasLimitedHours: true,
  },
  {
    region: "CA",
    country: "Canada",
    service: "988 crisis line",
    phoneNumber: "988",
    emergencyNumber: "911",
  },
  {
    region: "AU",
    country: "Australia",
    service: "National Alcohol and Other Drug Hotline",
    phoneNumber: "1800 250 015",
    emergencyNumber: "000",
  },
  {
    region: "NZ",
    country: "New Zealand",
    service: "Alcohol Drug Helpline",
    phoneNumber: "0800 787 797",
    emergencyNumber: "111",
  },
];
