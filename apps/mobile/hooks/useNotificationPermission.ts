import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/context/runtime";

const PERMISSION_KEY = ["device", "notificationPermission"];

export function useNotificationPermission() {
  const { notificationCenter } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch: refreshPermission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notificationCenter.getPermission(),
    networkMode: "always",
    meta: { persist: false },
  });
  // The system shows its prompt only while the permission is undetermined.
  const { mutate: requestPermission } = useMutation({
    mutationKey: PERMISSION_KEY,
    mutationFn: () => notificationCenter.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });
  const isRequesting = useIsMutating({ mutationKey: PERMISSION_KEY }) > 0;

  return { permission, isRequesting, requestPermission, refreshPermission };
}
