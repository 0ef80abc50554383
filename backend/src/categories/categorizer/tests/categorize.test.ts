import { describe, expect, it } from "vitest";
import { categorizeTransaction } from "../categorize";

function categorizeOutflow(description, accountType = "credit_card") {
  return categorizeTransaction({ description, amount: -1000, accountType }).categoryId;
}

function categorizeInflow(description, accountType = "bank") {
  return categorizeTransaction({ description, amount: 1000, accountType }).categoryId;
}

describe("spellings", () => {
  it.each(["ﾀﾘ-ｽﾞ ﾜｶﾊﾞ", "ＴＵＬＬＹ’Ｓ", "タリ－ス゛", "タリ ーズ"])(
    "gives %s the merchant's category and subcategory",
    (description) => {
      expect(
        categorizeTransaction({ description, amount: -500, accountType: "credit_card" }),
      ).toMatchObject({ categoryId: "food", subcategoryId: "food.cafe" });
    },
  );

  it("derives the Latin spelling from a kana reading", () => {
    expect(categorizeOutflow("KORAKUEN")).toBe("food");
  });

  it.each(["ビツクリドンキ", "デーリーヤマザキ"])(
    "accepts the long vowels of %s",
    (description) => {
      expect(categorizeOutflow(description)).toBe("food");
    },
  );

  it("accepts バ for ヴァ", () => {
    expect(categorizeOutflow("ビレツジバンガード")).toBe("hobby");
  });
});

describe("word boundaries", () => {
  it.each(["ライオンズミドリ", "GUITARRA", "AUGUST MOON", "ニシカワ", "スマート"])(
    "finds no short keyword inside %s",
    (description) => {
      expect(categorizeOutflow(description)).toBe("uncategorised");
    },
  );

  it.each(["カスミツクバ", "カスミワカバダイテン", "シンジユクカツヤ"])(
    "accepts a short name attached to a location or a branch in %s",
    (description) => {
      expect(categorizeOutflow(description)).toBe("food");
    },
  );

  it("does not match a short keyword that starts in one word and ends inside the next", () => {
    expect(categorizeOutflow("ガス トウホウガス", "bank")).toBe("utilities");
  });

  it("does not match リヨウリ inside リヨウリヨウ", () => {
    expect(categorizeOutflow("コモレビリヨウリヨウ")).toBe("uncategorised");
  });

  it("does not take another company for a chain with the same short name", () => {
    expect(categorizeOutflow("マルナカコウギヨウ")).toBe("uncategorised");
  });
});

describe("competing keywords", () => {
  it.each([
    ["a longer keyword over one inside it", "ワカバドウブツビヨウイン", "daily_goods"],
    ["the last noun of a compound", "ライフ歯科", "health"],
    ["a merchant over its host store", "ダイソー イトーヨーカドー若葉店", "daily_goods"],
    ["a trade over the mall named before it", "ルミネ若葉 こもれび珈琲", "food"],
    ["a merchant over a landmark in its branch", "ローソン 中央駐車場前店", "food"],
    ["a merchant over a trade word that starts its branch", "ローソン 学校前店", "food"],
    ["what was paid for over who was paid", "イオンモール若葉 駐車場", "car"],
    ["a fee over the service it is for", "ATM手数料", "fees"],
    ["a commuter pass over a top-up", "モバイルPASMO 定期券", "transport"],
  ])("prefers %s", (_name, description, expected) => {
    expect(categorizeOutflow(description)).toBe(expected);
  });
});

describe("prefixes", () => {
  it.each(["VISA国内利用VSGU", "マスター国内利用 MAB ペイペイ GU", "AP/QP/GU", "PAYPAL *GU"])(
    "finds the merchant in %s",
    (description) => {
      expect(categorizeOutflow(description)).toBe("clothing_beauty");
    },
  );

  it("reads a wallet's name alone as a top-up", () => {
    expect(categorizeOutflow("RT メルペイ 0012", "bank")).toBe("top_up");
  });

  it.each(["ペイペイ＊コモレビ", "コモレビ/PayPay"])(
    "does not read the payment method in %s as a top-up",
    (description) => {
      expect(categorizeOutflow(description)).toBe("uncategorised");
    },
  );
});

describe("suffixes", () => {
  it("reads a trailing (ラ as a Rakuten Ichiba order", () => {
    expect(categorizeOutflow("ｺﾓﾚﾋﾞﾄﾞｳ (ﾗ")).toBe("shopping");
  });
});

describe("truncation", () => {
  it.each([
    ["a name", "ﾆﾎﾝｶﾞｸｾｲｼｴ", "education"],
    ["a name that lost its last voicing mark", "ﾐﾂｲｽﾐﾄﾓｶ-ﾄ", "card_payment"],
    ["a name that starts like a prefix", "ﾍﾟｲﾍﾟｲｶ-ﾄ", "card_payment"],
    ["a trade word", "ﾜｶﾊﾞｺﾄﾞﾓｸﾘﾆﾂ", "health"],
  ])("completes %s", (_name, description, expected) => {
    expect(categorizeOutflow(description, "bank")).toBe(expected);
  });

  it.each(["コモレビリヨウキン", "コモレビクミアイ"])(
    "does not extend the complete last word of %s",
    (description) => {
      expect(categorizeOutflow(description)).toBe("uncategorised");
    },
  );

  it("reads only the first 200 characters", () => {
    expect(categorizeOutflow(`${"x".repeat(200)} ローソン`)).toBe("uncategorised");
  });

  it("gives no category when the completions disagree", () => {
    expect(categorizeOutflow("ミツイスミトモ", "bank")).toBe("uncategorised");
  });
});

describe("people", () => {
  it.each(["振込 マツヤ ジロウ", "振込 マツモト キヨシ", "ｺｼﾞﾏ ﾊﾙｶ", "振込 ナナセ カスミ"])(
    "does not take %s for a shop",
    (description) => {
      expect(categorizeOutflow(description, "bank")).toBe("uncategorised");
    },
  );

  it.each(["振込 カ)ワカバフドウサン", "振込 ヤマダ ヤチン"])(
    "categorises %s by its trade or purpose",
    (description) => {
      expect(categorizeOutflow(description, "bank")).toBe("housing");
    },
  );
});

describe("account type", () => {
  it.each([
    ["カード", "bank", "cash_withdrawal"],
    ["ワカバカード", "bank", "card_payment"],
    ["ワカバカード", "credit_card", "uncategorised"],
    ["定期預金へ振替", "bank", "own_transfer"],
    ["入 若葉 出 川越", "emoney", "transport"],
    ["買付 イオン", "securities", "investment"],
  ])("files the outflow %s on a %s account under %s", (description, accountType, expected) => {
    expect(categorizeOutflow(description, accountType)).toBe(expected);
  });

  it("never counts points as spending", () => {
    expect(categorizeOutflow("ローソン", "points")).toBe("own_transfer");
  });

  it("never counts points as income", () => {
    expect(categorizeInflow("キャンペーン獲得", "points")).toBe("own_transfer");
  });
});

describe("inflows", () => {
  it.each([
    ["pay from a known company", "給与 カ)ローソン", "bank", "salary"],
    ["a pension", "コクミンネンキン", "bank", "other_income"],
    ["an insurer's payout", "ニツポンセイメイ", "bank", "other_income"],
    ["a transfer from a known company", "振込 カ)ニトリ", "bank", "other_income"],
    ["a transfer from a possible employer", "振込 イ)ワカバクリニツク", "bank", "uncategorised"],
    ["a debit card refund", "デビット取消 ニトリ", "bank", "daily_goods"],
    ["a wallet's balance paid out", "ペイペイ", "bank", "own_transfer"],
    ["a cash deposit", "ATM入金", "bank", "own_transfer"],
    ["a card refund", "ニトリ", "credit_card", "daily_goods"],
    ["a card repayment", "口座振替によるご入金", "credit_card", "own_transfer"],
    ["a repayment with thanks", "お支払いありがとうございました", "credit_card", "own_transfer"],
    ["a repayment worded as a bank's prefix", "自動引落", "credit_card", "own_transfer"],
    ["a repayment that names the bank", "口座振替 ワカバ銀行", "credit_card", "own_transfer"],
    ["a cancelled card payment", "お支払取消", "credit_card", "uncategorised"],
    ["a cash top-up at a station", "入金 若葉", "emoney", "own_transfer"],
    ["points granted in a wallet", "ポイント、残高の獲得 ローソン", "emoney", "own_transfer"],
    ["a top-up that names the shop", "チャージ イオン若葉店", "emoney", "own_transfer"],
    ["an automatic top-up at a station", "ｵｰﾄ 若葉", "emoney", "own_transfer"],
    ["a dividend", "配当金 イオン", "securities", "other_income"],
  ])("categorises %s", (_name, description, accountType, expected) => {
    expect(categorizeInflow(description, accountType)).toBe(expected);
  });
});
