import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { FieldFrame, type FrameProps } from "./field-frame";
import { Icon } from "./icon";

const STARS = [1, 2, 3, 4, 5];

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const { t, i18n } = useTranslation();
  const halves = Math.round(value * 2) / 2;
  const spoken = value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.rating", { value: spoken })}
      className="flex-row gap-0.5"
    >
      {STARS.map((star) => (
        <Icon
          key={star}
          size={size}
          color="gold"
          name={star <= halves ? "star" : star - 0.5 === halves ? "star-half" : "star-outline"}
        />
      ))}
    </View>
  );
}

type InputProps = FrameProps & { value: number | null; onChange: (stars: number) => void };

export function StarsInput({ value, onChange, ...frame }: InputProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row">
        {STARS.map((star) => (
          <Pressable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t("common.stars", { count: star })}
            onPress={() => onChange(star)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon size={34} color="gold" name={star <= (value ?? 0) ? "star" : "star-outline"} />
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
