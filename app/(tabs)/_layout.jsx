import TabsLayout from '@/components/layout/TabsLayout';

const TABS = [
	{ name: 'index', icon: 'calendar' },
	{ name: 'insights', icon: 'stats-chart' },
	{ name: 'care', icon: 'medkit' },
	{ name: 'shop', icon: 'bag-handle' },
	{ name: 'more', icon: 'grid' },
];

export default function TrackerTabsLayout() {
	return <TabsLayout tabs={TABS} keyPrefix="common.tabs" />;
}
