import { useQuery } from "@tanstack/react-query";
import { push } from "@/data/push";
import { queryClient } from "@/data/query-client";
import { reportCrash } from "@/services/crash-reports";
import { readPermission } from "@/services/notifications";

const queryKey = ["notification permission"];

/** Whether the phone lets the app notify; undefined until it has said. */
export const usePermission = () =>
  useQuery({ queryKey, queryFn: readPermission, networkMode: "always", gcTime: 0 }).data;

export const checkPermission = () => void queryClient.invalidateQueries({ queryKey });

export const requestPermission = () => void push.register().then(checkPermission, reportCrash);
