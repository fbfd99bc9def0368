import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TextField from '@/components/forms/TextField';
import QueryView from '@/components/network/QueryView';
import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import Chip from '@/components/ui/chip';
import EmptyState from '@/components/ui/empty-state';
import ListGroup from '@/components/ui/list-group';
import RadioRow from '@/components/ui/radio-row';
import SearchInput from '@/components/ui/search-input';
import { usePharmacySearch } from '@/hooks/pharmacies/usePharmacies';
import { typedPharmacySchema } from '@/schemas/consult';

/** @typedef {import('@/api/client').Schemas['ConsultPharmacy']} ConsultPharmacy */

function PharmacySearch({ currentPharmacy, onSelect }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.pharmacy' });
	const [searchText, setSearchText] = useState('');
	const query = usePharmacySearch(searchText);

	function renderResults(pharmacies) {
		if (pharmacies.length === 0) {
			return <EmptyState icon="search" title={t('emptyTitle')} message={t('emptyMessage')} />;
		}
		return (
			<ListGroup>
				{pharmacies.map(({ id, name, address, phone, hours }) => (
					<RadioRow
						key={id}
						title={name}
						subtitle={`${address}\n${hours}`}
						isSelected={name === currentPharmacy?.name && address === currentPharmacy.address}
						onPress={() => onSelect({ name, address, phone, hours })}
					/>
				))}
			</ListGroup>
		);
	}

	return (
		<>
			<SearchInput label={t('searchLabel')} value={searchText} onChangeText={setSearchText} />
			<QueryView query={query}>{renderResults}</QueryView>
		</>
	);
}

/**
 * Picks a pharmacy from the server's directory, or takes a typed one.
 *
 * @param {{ currentPharmacy: ConsultPharmacy | null, onSelect: (pharmacy: ConsultPharmacy) => void }} props
 */
export default function PharmacyPicker({ currentPharmacy, onSelect }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.pharmacy' });
	// Only the directory has hours.
	const wasTyped = currentPharmacy !== null && !currentPharmacy.hours;
	const [mode, setMode] = useState(wasTyped ? 'manual' : 'search');
	const form = useForm({
		resolver: zodResolver(typedPharmacySchema),
		defaultValues: wasTyped ? currentPharmacy : { name: '', address: '', phone: '' },
	});

	return (
		<>
			<View role="radiogroup" aria-label={t('modeLabel')} className="flex-row flex-wrap gap-2">
				{['search', 'manual'].map((option) => (
					<Chip
						key={option}
						role="radio"
						label={t(`modes.${option}`)}
						isSelected={option === mode}
						onPress={() => setMode(option)}
					/>
				))}
			</View>
			{mode === 'search' ? (
				<PharmacySearch currentPharmacy={currentPharmacy} onSelect={onSelect} />
			) : (
				<FormProvider {...form}>
					<Card className="gap-4">
						<TextField name="name" label={t('name')} autoCapitalize="words" />
						<TextField name="address" label={t('address')} autoCapitalize="words" />
						<TextField name="phone" label={t('phone')} hint={t('phoneHint')} inputMode="tel" />
					</Card>
					<Button
						label={t('select')}
						onPress={form.handleSubmit((pharmacy) => onSelect(pharmacy))}
					/>
				</FormProvider>
			)}
		</>
	);
}
