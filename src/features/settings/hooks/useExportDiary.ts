import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../../components/ToastHost';
import type { DiaryDay } from '../../../domain/diary/diary';
import { formatDiaryCsv } from '../../../domain/diary/formatDiaryCsv';
import {
  formatLocalDate,
  type LocalDate,
} from '../../../domain/diary/localDate';
import { useServices } from '../../../hooks/useServices';

interface DiaryExport {
  exportDiary(): void;
  isExporting: boolean;
}

export function useExportDiary(): DiaryExport {
  const {
    platform,
    stores: { diary, products },
  } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const days = diary.days
        .getIds()
        .sort()
        .map((date): [LocalDate, DiaryDay] => [date, diary.getDay(date)]);
      if (days.length === 0) {
        showToast(
          'Nothing to export yet. Log a product or a Skin Check first.',
        );
        return;
      }
      await platform.fileSharing.shareFile({
        name: `porelight-log-${formatLocalDate(new Date())}.csv`,
        mimeType: 'text/csv',
        content: formatDiaryCsv(days, products.records.get),
      });
    },
    onError: () => showToast('Couldn’t export your log. Please try again.'),
  });
  return { exportDiary: () => mutate(), isExporting: isPending };
}
