import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Swiper from "react-native-swiper";
import { Button } from "@/component/button";
import { Illustration } from "@/component/illustration";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { Wordmark } from "@/component/wordmark";
import { KEYBOARD_SCROLLS } from "@/services/keyboard";

const SLIDES = ["list", "keeper", "kick"] as const;

export function Intro({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const [page, setPage] = useState(0);
  // The swiper goes back to its first slide whenever it is given new children.
  const slides = useMemo(() => SLIDES.map((name) => <Slide key={name} name={name} />), []);

  return (
    <Screen
      ground="navy"
      scroll={false}
      footer={<Button title={t("intro.start")} onPress={onDone} />}
    >
      <View className="items-center pt-8">
        <Wordmark large />
      </View>
      <Swiper
        loop={false}
        showsPagination={false}
        tabIndex={KEYBOARD_SCROLLS}
        // Its own page count waits for a momentum event that browsers never send.
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setPage(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {slides}
      </Swiper>
      <View
        accessible
        role="img"
        aria-label={t("intro.page", { page: page + 1, pages: SLIDES.length })}
        className="flex-row justify-center gap-2 py-3"
      >
        {SLIDES.map((name, index) => (
          <View
            key={name}
            className={`h-2 rounded-full ${index === page ? "w-6 bg-sky" : "w-2 bg-steel"}`}
          />
        ))}
      </View>
    </Screen>
  );
}

function Slide({ name }: { name: (typeof SLIDES)[number] }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, justifyContent: "center", gap: 12, padding: 24 }}
    >
      <Illustration name={name} height={Math.min(230, height / 3)} />
      <Text role="heading" variant="headline" color="white" className="mt-4 text-center">
        {t(`intro.${name}.title`)}
      </Text>
      <Text color="mist" className="text-center">
        {t(`intro.${name}.text`)}
      </Text>
    </ScrollView>
  );
}
