import { unseenCountView } from "@pelada/core";
import { useView } from "@/data/views";

export const useUnreadNotices = (): number => useView(unseenCountView);
