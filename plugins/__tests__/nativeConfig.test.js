import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import packageJson from '@/package.json';

let android;
let ios;

function listPermissions({ manifest }) {
	return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
		name: attributes['android:name'].replace('android.permission.', ''),
		isRemoved: attributes['tools:node'] === 'remove',
	}));
}

function readLibraryManifests() {
	const manifestPaths = Object.keys(packageJson.dependencies)
		.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
		.filter(existsSync);
	return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

beforeAll(() => {
	const output = execFileSync(
		process.execPath,
		[require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
		{ encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
	);
	({ android, ios } = JSON.parse(output)._internal.modResults);
});

it("requests only these Android permissions, with the libraries' manifests merged", async () => {
	const permissions = [android.manifest, ...(await readLibraryManifests())].flatMap(
		listPermissions,
	);

	const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
	const names = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));
	expect([...new Set(names)].sort()).toEqual([
		'ACCESS_NETWORK_STATE',
		'ACCESS_WIFI_STATE',
		'DETECT_SCREEN_CAPTURE',
		'INTERNET',
		'POST_NOTIFICATIONS',
		'RECEIVE_BOOT_COMPLETED',
		'SCHEDULE_EXACT_ALARM',
		'USE_BIOMETRIC',
		'USE_FINGERPRINT',
		'VIBRATE',
		'health.READ_BASAL_BODY_TEMPERATURE',
		'health.READ_CERVICAL_MUCUS',
		'health.READ_HEALTH_DATA_HISTORY',
		'health.READ_INTERMENSTRUAL_BLEEDING',
		'health.READ_MENSTRUATION',
		'health.READ_OVULATION_TEST',
		'health.READ_SEXUAL_ACTIVITY',
	]);
});

it('excludes the app from Android backups', () => {
	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

	expect(application.$['android:allowBackup']).toBe('false');
});

it("raises the size limit of Android's AsyncStorage", () => {
	expect(android.gradleProperties).toContainEqual({
		type: 'property',
		key: 'AsyncStorage_db_size_in_MB',
		value: '200',
	});
});

it('has only these iOS entitlements', () => {
	expect(ios.entitlements).toEqual({
		// The expo-notifications plugin adds this one, although the app never registers for push.
		'aps-environment': 'development',
		'com.apple.developer.healthkit': true,
		'com.apple.developer.usernotifications.time-sensitive': true,
	});
});

it('declares no iOS background mode', () => {
	expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
