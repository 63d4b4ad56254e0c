import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import type { PhotoSource } from "@/lib/device/imagePicker";
import { useApi, useDevice } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";
import { showToast } from "@/lib/toast";

export type PhotoChoice = PhotoSource | "remove";

export function usePhotoChange() {
  const { t } = useTranslation();
  const api = useApi();
  const { imagePicker } = useDevice();
  const updateUser = useSessionStore((state) => state.updateUser);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function uploadPhoto(source: PhotoSource) {
    const photo = await imagePicker.pickSquarePhoto(source);
    setIsCameraDenied(photo === "denied");
    if (typeof photo === "string") return;
    const form = new FormData();
    form.append("photo", photo);
    // The generated type describes a file as a string.
    updateUser(await getData(api.POST("/profile/photo", { body: form as never })));
    showToast(t("profile.photo.saved"));
  }

  async function removePhoto() {
    updateUser(await getData(api.DELETE("/profile/photo")));
    showToast(t("profile.photo.removed"));
  }

  const change = useAction((choice: PhotoChoice) =>
    choice === "remove" ? removePhoto() : uploadPhoto(choice),
  );
  return { ...change, isCameraDenied };
}
