import { useWrite } from '@/hooks/use-write';
import { stageImage } from '@/services/images';
import { pickPhoto } from '@/services/photo-library';

/** A mutation that lets the user pick a photo, and stages it for the next save of the dashboard. */
export function usePhotoPicker(dashboardId: string, onPicked: (imageUrl: string) => void) {
  return useWrite(
    async () => {
      const result = await pickPhoto();
      if (result.status === 'picked') onPicked(stageImage(dashboardId, result.base64));
      return result.status;
    },
    { isErrorShownInline: true },
  );
}
