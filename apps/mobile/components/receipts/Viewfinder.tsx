import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { Icon, IconButton, Text } from "@/components/ui";
import { opacities, radius, spacing } from "@/constants/theme";
import { useServices } from "@/context/runtime";
import { useColors } from "@/hooks/useColors";
import type { CameraHandle } from "@/lib/receipt-services";

const SHUTTER_SIZE = 72;
const MIN_PREVIEW_HEIGHT = 240;

interface ViewfinderProps {
  isScanning: boolean;
  onScan: (getPhoto: () => Promise<string | null>) => void;
  onError: () => void;
}

export function Viewfinder({ isScanning, onScan, onError }: ViewfinderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { camera, pickPhoto } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function takePhoto() {
    if (cameraRef.current) onScan(cameraRef.current.takePhoto);
  }

  return (
    <>
      <View style={[styles.preview, { backgroundColor: colors.track }]}>
        <camera.Preview ref={cameraRef} isTorchOn={isTorchOn} onError={onError} />
      </View>
      <Text aria-live="polite" variant="caption" color="textMuted" align="center">
        {t(isScanning ? "receipts.capture.reading" : "receipts.capture.hint")}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon="images-outline"
          label={t("receipts.capture.choosePhoto")}
          isDisabled={isScanning}
          onPress={() => onScan(pickPhoto)}
        />
        <Pressable
          role="button"
          aria-label={t("receipts.capture.takePhoto")}
          disabled={isScanning}
          onPress={takePhoto}
          style={({ pressed }) => [
            styles.shutter,
            { backgroundColor: colors.primary },
            pressed && { opacity: opacities.pressed },
          ]}
        >
          {isScanning ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={30} color="onPrimary" />
          )}
        </Pressable>
        <IconButton
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={t(isTorchOn ? "receipts.capture.turnTorchOff" : "receipts.capture.turnTorchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    minHeight: MIN_PREVIEW_HEIGHT,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingBottom: spacing.sm,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
