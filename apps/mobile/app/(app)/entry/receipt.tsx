export { ReceiptCaptureScreen as default } from "@/components/receipts/ReceiptCaptureScreen";
