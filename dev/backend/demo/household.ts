import { PARTNER_BANK } from "../stand-ins/bank/institutions";

export const DEMO_PASSWORD = "tsuzuri-demo-household";
export const DEMO_BANK_PASSWORD = "demo-pass";

export const DEMO_HOUSEHOLDS = [
  { id: "sato", label: "Sato household (premium)", isPremium: true, email: "sato@tsuzuri.example" },
  {
    id: "suzuki",
    label: "Suzuki household (free)",
    isPremium: false,
    email: "suzuki@tsuzuri.example",
  },
];
export type DemoHousehold = (typeof DEMO_HOUSEHOLDS)[number];

export const DEMO_ACCOUNTS = [
  { name: "bank", institutionId: PARTNER_BANK.id, openingBalance: 1_284_530 },
  { name: "rakuten-card", institutionId: "rakuten-card", openingBalance: 0 },
  { name: "smbc-card", institutionId: "smbc-card", openingBalance: 0 },
  { name: "suica", institutionId: "suica", openingBalance: 7_412 },
  { name: "securities", institutionId: "sbi-securities", openingBalance: 846_200 },
  { name: "points", institutionId: "rakuten-points", openingBalance: 3_120 },
] as const;
export type DemoAccount = (typeof DEMO_ACCOUNTS)[number];
