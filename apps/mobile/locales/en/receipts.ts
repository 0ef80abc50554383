import type { receipts as source } from "../ja/receipts";
import type { Translation } from "../translation";

export const receipts: Translation<typeof source> = {
  receipt: "Receipt",
  capture: {
    title: "Scan a receipt",
    hint: "Fit everything from the shop’s name to the total",
    takePhoto: "Take photo",
    choosePhoto: "Choose from photos",
    useKeypad: "Type an amount",
    turnTorchOn: "Turn the light on",
    turnTorchOff: "Turn the light off",
    reading: "Reading…",
    failed: "We couldn’t get the photo. Please try again.",
    openSettings: "Allow the camera in Settings",
    denied: {
      title: "Camera access is off",
      message: "You can use a photo of the receipt instead.",
    },
    unavailable: {
      title: "The camera didn’t start",
      message: "You can use a photo of the receipt instead.",
    },
  },
  draft: {
    title: "Check the receipt",
    review: "This receipt was hard to read. Compare the highlighted fields with it.",
    reviewRefund: "This looks like a refund slip. Compare the highlighted fields with it.",
    saveAsRefund: "Save as a refund",
    noTotal: "We couldn’t find the total. Type it in, or retake the photo.",
    checkField: "Please check",
    noDate: "No date was found, so this is today’s",
    total: "Total",
    storeName: "Shop",
    retake: "Retake",
    photoNote: "The photo stays on this phone, and is removed when you sign out.",
    savedWithoutPhoto: "Recorded {{amount}}, but the photo couldn’t be saved.",
  },
  lines: {
    title: "Items",
    remainder: "Tax and other",
    add: "Add item",
    name: "Item",
    amount: "Price",
    nameLabel: "Item {{number}} name",
    amountLabel: "Item {{number}} price",
    remove: "Remove item {{number}}",
    invalid: "Enter a name of up to {{maxLength}} characters and a price in whole yen",
    footnote: "Your ledger records the total. Items may be priced before tax.",
  },
  photo: {
    title: "Receipt photo",
    open: "View the receipt photo",
    missing:
      "The photo isn’t on this phone. A photo stays on the phone that took it, until you sign out.",
  },
  signOutNote: "Receipt photos on this phone will be removed.",
};
