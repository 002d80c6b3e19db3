import { z } from "zod";

// The page's security policy forbids compiling code at run time, which zod would otherwise try.
z.config({ jitless: true });
