import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: Sunrise },
  { routeName: 'journal', labelKey: 'common.tabs.journal', icon: NotebookPen },
  { routeName: 'body', labelKey: 'common.tabs.body', icon: Dumbbell },
  { routeName: 'mind', labelKey: 'common.tabs.mind', icon: CircleDot },
  { routeName: 'progress', labelKey: 'common.tabs.progress', icon: CalendarDays },
] as const;
