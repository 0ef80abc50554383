import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";
import type { RecognizedLine } from "@tsuzuri/shared";

export async function recognizeText(photoUri: string): Promise<RecognizedLine[]> {
  const { blocks } = await TextRecognition.recognize(photoUri, TextRecognitionScript.JAPANESE);
  return blocks.flatMap((block) => block.lines);
}
