import type { Language } from "@tsuzuri/shared";
import { CODE_LIFETIME_MINUTES } from "../challenges";
import type { ChallengePurpose } from "../tables";

const SUBJECTS: Record<Language, Record<ChallengePurpose, string>> = {
  ja: {
    confirm_email: "【つづり】メールアドレスの確認コード",
    change_email: "【つづり】新しいメールアドレスの確認コード",
    sign_in: "【つづり】ログインの確認コード",
    reset_password: "【つづり】パスワード再設定の確認コード",
  },
  en: {
    confirm_email: "Confirm your address for Tsuzuri",
    change_email: "Confirm your new address for Tsuzuri",
    sign_in: "Your Tsuzuri sign-in code",
    reset_password: "Reset your Tsuzuri password",
  },
};

const PARAGRAPHS: Record<Language, (code: string) => string[]> = {
  ja: (code) => [
    "つづりのアプリに、次のコードを入力してください。",
    code,
    `コードは${CODE_LIFETIME_MINUTES}分間、1回だけ使えます。誰にも教えないでください。`,
    "お心当たりがない場合は、コードを入力せず、このメールを破棄してください。",
  ],
  en: (code) => [
    "Enter this code in the Tsuzuri app.",
    code,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    "If you did not ask for it, do not enter the code and delete this message.",
  ],
};

export function composeCodeMail(language: Language, purpose: ChallengePurpose, code: string) {
  return { subject: SUBJECTS[language][purpose], text: PARAGRAPHS[language](code).join("\n\n") };
}
