import { create } from "zustand";
import { push } from "@/data/push";
import { reportCrash } from "@/services/crash-reports";
import { readPermission } from "@/services/notifications";
import type { Permission } from "@/services/reminder";

const usePermissionStore = create<{ permission: Permission }>(() => ({ permission: "none" }));

const keep = (permission: Permission) => usePermissionStore.setState({ permission });

/** Whether the phone lets the app notify. */
export const usePermission = () => usePermissionStore(({ permission }) => permission);

export const checkPermission = () => void readPermission().then(keep, reportCrash);

export const requestPermission = () => void push.register().then(keep, reportCrash);
