import { QueryClient } from "@tanstack/react-query";

/** For what is asked of the server or the system. The device's own rows are read by views. */
export const queryClient = new QueryClient();
