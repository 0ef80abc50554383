import { createClient } from "@tsuzuri/api-client";
import { shiftDate, shiftMonth, toLedgerDate, toMonth, type OfferInput } from "@tsuzuri/shared";
import type { DevBackend } from "../dev-backend";
import { devPartnerKey } from "../dev-keys";
import type { OfferImageName } from "../stand-ins/offer-images";

interface SampleOffer extends Pick<OfferInput, "title" | "body" | "english" | "targetTags"> {
  id: string;
  imageName: OfferImageName;
}

const SAMPLE_OFFERS: SampleOffer[] = [
  {
    id: "time-deposit",
    imageName: "savings",
    title: "年0.85%の特別金利、1年もの定期預金キャンペーン",
    body: "期間中に新しくお預け入れいただくと、1年もの定期預金に年0.85%（税引前）の特別金利を適用します。\n\nお預け入れは10万円から、おひとり500万円まで。窓口とインターネットバンキングでお申し込みいただけます。",
    english: {
      title: "0.85% a year on a one-year time deposit",
      body: "Open a one-year time deposit during the campaign and earn 0.85% a year before tax.\n\nDeposit from ¥100,000 up to ¥5 million a person, at a branch or through online banking.",
    },
  },
  {
    id: "mortgage-review",
    imageName: "house",
    targetTags: ["age:30s", "age:40s", "category:housing"],
    title: "住宅ローンの無料相談会を土日に開催",
    body: "いまの住居費で、どんな住まいが選べるでしょうか。ご購入もお借り換えも、専任の担当者が返済額を試算します。\n\nご相談は約60分で、オンラインでも承ります。お近くの支店でご予約ください。",
    english: {
      title: "Free mortgage advice at weekends",
      body: "What could your current housing costs buy? An adviser will work out the repayments for a purchase or a remortgage.\n\nAn appointment takes about an hour, in person or online. Book at your nearest branch.",
    },
  },
  {
    id: "debit-cashback",
    imageName: "card",
    title: "地元のお店でデビット利用、3%還元",
    body: "県内の対象店でデビットカードをご利用いただくと、ご利用額の3%を翌月末に口座へお戻しします。\n\nエントリーは不要です。還元は毎月1,500円までです。",
    english: {
      title: "3% back on debit at local shops",
      body: "Pay by debit card at participating shops in the prefecture, and 3% returns to your account at the end of the next month.\n\nThere is no need to register. Cashback is limited to ¥1,500 a month.",
    },
  },
  {
    id: "car-loan",
    imageName: "car",
    targetTags: ["category:car", "category:transport"],
    title: "マイカーローンの金利を年0.4%引き下げ",
    body: "新車・中古車のご購入や車検の費用に。期間中のお申し込みで、店頭金利から年0.4%引き下げます。\n\nご利用には審査があります。",
    english: {
      title: "0.4 points off our car loan rate",
      body: "For a new or used car, or its inspection. Apply during the campaign for 0.4 percentage points off the standard annual rate.\n\nLoans are subject to approval.",
    },
  },
];

export function createPartnerClient(backend: DevBackend) {
  return createClient({ baseUrl: backend.apiUrl, getToken: () => devPartnerKey });
}

export async function deleteAllOffers(backend: DevBackend): Promise<void> {
  const partnerApi = createPartnerClient(backend);
  const { items } = await partnerApi.listPublishedOffers();
  for (const { id } of items) await partnerApi.deleteOffer({ params: { id } });
}

/** Publishes through the partner bank's route, with dates around the clock's current day. */
export async function publishSampleOffers(backend: DevBackend): Promise<void> {
  const partnerApi = createPartnerClient(backend);
  const today = toLedgerDate(backend.clock.now());
  for (const [index, { id, imageName, ...content }] of SAMPLE_OFFERS.entries()) {
    await partnerApi.publishOffer({
      params: { id },
      body: {
        ...content,
        imageUrl: `${backend.endpoints.offerImageOrigin}/${imageName}.svg`,
        startsAt: `${shiftDate(today, -1 - index)}T00:00:00+09:00`,
        endsAt: `${shiftMonth(toMonth(today), 2 + index)}-01T00:00:00+09:00`,
      },
    });
  }
}
