import { cleanText, MAX_RATING_TEXT } from "@pelada/core";
import type { Invite } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Sheet } from "@/component/sheet";
import { StarsInput } from "@/component/stars";
import { useDraft } from "@/data/drafts";
import { act } from "@/data/ops";
import { Rating } from "./rating";

interface Props {
  invite: Invite;
  onClose: () => void;
}

function ShortText({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  const excess = cleanText(value).length - MAX_RATING_TEXT;
  return (
    <Field
      multiline
      label={label}
      value={value}
      onChangeText={onChange}
      hint={t("invite.public")}
      error={excess > 0 ? t("chat.tooLong", { count: excess }) : undefined}
    />
  );
}

const fits = (text: string) => cleanText(text).length <= MAX_RATING_TEXT;

export function RatingSheet({ invite, onClose }: Props) {
  const { t } = useTranslation();
  const [stars, setStars] = useDraft(`stars/${invite.id}`, 0);
  const [comment, setComment] = useDraft(`comment/${invite.id}`, "");
  const send = () => act("rateKeeper", { inviteId: invite.id, stars, comment }) && onClose();
  return (
    <Sheet
      title={t("invite.rateTitle", { name: invite.keeperName })}
      onClose={onClose}
      dirty={comment !== ""}
      footer={
        <Button
          title={t("invite.sendRating")}
          disabled={stars === 0 || !fits(comment)}
          onPress={send}
        />
      }
    >
      <StarsInput label={t("invite.stars")} value={stars} onChange={setStars} />
      <ShortText label={t("invite.comment")} value={comment} onChange={setComment} />
    </Sheet>
  );
}

export function ReplySheet({ invite, onClose }: Props) {
  const { t } = useTranslation();
  const [reply, setReply] = useDraft(`reply/${invite.id}`, "");
  const send = () => act("replyToRating", { inviteId: invite.id, reply }) && onClose();
  return (
    <Sheet
      title={t("keepers.commands.replyToRating")}
      onClose={onClose}
      dirty={reply !== ""}
      footer={
        <Button
          title={t("invite.sendReply")}
          disabled={cleanText(reply) === "" || !fits(reply)}
          onPress={send}
        />
      }
    >
      <Rating {...invite} disputed={invite.inDispute} />
      <ShortText label={t("invite.reply")} value={reply} onChange={setReply} />
    </Sheet>
  );
}
