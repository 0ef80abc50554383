import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useApi } from "@/context/runtime";
import { useCacheUser } from "@/hooks/useCurrentUser";
import type { HouseholdProfile } from "./ProfileFields";

type ProfileChanges = Partial<HouseholdProfile>;

/** Holds only the changed answers, so the others follow a refetch of the user. */
export function useProfileForm() {
  const api = useApi();
  const cacheUser = useCacheUser();
  const [changes, setChanges] = useState<ProfileChanges>({});
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: ProfileChanges) => api.updateMe({ body }),
    onSuccess: (user) => {
      cacheUser(user);
      setChanges({});
    },
  });

  return {
    changes,
    hasChanges: Object.keys(changes).length > 0,
    addChange: (change: ProfileChanges) => setChanges({ ...changes, ...change }),
    /** Returns the `submission` of a `SubmitButton`. */
    createSubmission: (onSaved: () => void) => ({
      submitForm: () => mutate(changes, { onSuccess: onSaved }),
      isSubmitting: isPending,
      error,
    }),
  };
}
