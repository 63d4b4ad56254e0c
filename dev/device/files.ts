import type { FilesAdapter } from "@/lib/device/files";

export const files: FilesAdapter = {};
