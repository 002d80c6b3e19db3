import { Component } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Screen } from "@/component/screen";
import { reportCrash } from "@/services/crash-reports";
import { forgetLink } from "@/services/links";

/** Only the screens start again. The device and its outbox live outside them, and keep sending. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { broken: boolean }> {
  override state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly startAgain = () => {
    forgetLink();
    this.setState({ broken: false });
  };

  override render() {
    return this.state.broken ? <Crashed onLeave={this.startAgain} /> : this.props.children;
  }
}

function Crashed({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen ground="navy">
      <EmptyState dark title={t("signIn.crash.title")} text={t("signIn.crash.text")}>
        <Button title={t("signIn.crash.action")} onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
