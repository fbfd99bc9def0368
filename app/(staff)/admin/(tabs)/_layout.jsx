import TabsLayout from '@/components/layout/TabsLayout';

const TABS = [
	{ name: 'index', icon: 'receipt' },
	{ name: 'products', icon: 'pricetags' },
	{ name: 'pharmacies', icon: 'storefront' },
	{ name: 'visits', icon: 'medkit' },
];

export default function AdminTabsLayout() {
	return <TabsLayout tabs={TABS} keyPrefix="admin.tabs" />;
}
