import type { profile as source } from "../ja/profile";
import type { Translation } from "../translation";

export const profile: Translation<typeof source> = {
  title: "Profile",
  purpose:
    "Every answer is optional, and helps us suggest a budget. While you agree to data sharing, {{partnerBankName}} receives your age band, income band and region.",
  saved: "Profile saved",
  householdSize: "Household size",
  personCount: "{{count}} people",
  personCount_one: "1 person",
  ageBand: "Age",
  ageBands: {
    "20s": "Under 30",
    "30s": "30s",
    "40s": "40s",
    "50s": "50s",
    "60s": "60s",
    "70s": "70 or over",
  },
  incomeBand: "Annual household income",
  incomeBands: {
    under_3m: "Under ¥3 million",
    "3m_5m": "¥3–5 million",
    "5m_7m": "¥5–7 million",
    "7m_10m": "¥7–10 million",
    over_10m: "¥10 million or more",
  },
  region: "Region",
  regions: {
    hokkaido: "Hokkaido",
    tohoku: "Tohoku",
    kanto: "Kanto",
    hokuriku: "Hokuriku",
    tokai: "Tokai",
    kinki: "Kinki",
    chugoku: "Chugoku",
    shikoku: "Shikoku",
    kyushu: "Kyushu",
    okinawa: "Okinawa",
  },
};
