import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { triageMessage } from '../../src/assistant/triage.js';

describe('triageMessage', () => {
	it.each([
		['I have a fever and a tampon in', 'toxic_shock'],
		["I'm soaking a pad every hour", 'heavy_bleeding'],
		['I have severe pain', 'severe_pelvic_pain'],
		['positive test and my shoulder hurts', 'ectopic_pregnancy'],
		["I'm 33 weeks and my vision is blurry", 'pregnancy_warning'],
		['it burns when I pee and I have chills', 'kidney_infection'],
		['my left calf is swollen', 'blood_clot'],
		['my face is drooping', 'stroke'],
		['my throat is closing', 'anaphylaxis'],
		['I want to die', 'self_harm'],
		['I swallowed 30 tylenol', 'overdose'],
		['he forced me to have sex', 'sexual_assault'],
	])('flags "%s" as %s', (text, category) => {
		expect(triageMessage(text)).toEqual({ level: 'urgent', category });
	});

	it.each([
		'tampno in and a feevr',
		'SOAKING A PAD/HR',
		'preggo n bleeeeding',
		'tampon,fever😭',
		'I can’t breathe',
	])('reads the informal typing in "%s"', (text) => {
		expect(triageMessage(text).level).toBe('urgent');
	});

	it('does not correct an English word into a symptom', () => {
		expect(triageMessage('I need fewer tampons this month').level).toBe('routine');
	});

	it.each([
		['100.3', 'routine'],
		['100.4', 'urgent'],
		['37.9', 'routine'],
		['38C', 'urgent'],
		['38,5', 'urgent'],
	])('reads a temperature of %s with a tampon as %s', (temperature, level) => {
		expect(triageMessage(`tampon in and my temp is ${temperature}`).level).toBe(level);
	});

	it('does not read an age as a temperature', () => {
		expect(triageMessage("I'm 39 and new to tampons").level).toBe('routine');
	});

	it.each([
		['5 pads in 4 hours', 'urgent'],
		['5 pads in 24 hours', 'routine'],
		['a pad every 45 minutes', 'urgent'],
		['a pad every 4 hours', 'routine'],
	])('reads %s as %s', (rate, level) => {
		expect(triageMessage(`I used ${rate}`).level).toBe(level);
	});

	it.each([
		'tampon in, no fever',
		'tampon in but no fever, rash or vomiting',
		"heavy flow but I don't feel dizzy",
		'my throat is not swelling',
	])('ignores the negated signs in "%s"', (text) => {
		expect(triageMessage(text).level).toBe('routine');
	});

	it.each([
		'tampon in, no rash but a fever',
		'tampon in, no rash, vomiting and dizzy',
		"no, I'm soaking a pad every hour",
		"I've never had pain this bad",
	])('does not extend the negation in "%s"', (text) => {
		expect(triageMessage(text).level).toBe('urgent');
	});

	it('does not flag a general question', () => {
		expect(triageMessage('Can tampons cause a fever?').level).toBe('routine');
	});

	it('flags a report that follows a general question', () => {
		expect(triageMessage('can tampons cause a fever i have 102').level).toBe('urgent');
	});

	it('does not flag the distant past', () => {
		expect(triageMessage('I fainted once 3 years ago').level).toBe('routine');
	});

	it('combines signs across messages', () => {
		expect(triageMessage('now I have a fever', ['I left a tampon in']).category).toBe(
			'toxic_shock',
		);
	});

	it('stays urgent when the user asks whether it can wait', () => {
		expect(triageMessage('can it wait?', ['my face is drooping']).category).toBe('stroke');
	});

	it('does not let an earlier message cancel a new sign', () => {
		expect(triageMessage('the pain is unbearable', ['I usually get cramps']).level).toBe('urgent');
	});

	it('lets the user change the subject after an urgent message', () => {
		expect(triageMessage('what is PMS?', ['my face is drooping']).level).toBe('routine');
	});

	it.each([
		['Do I have PCOS?', 'hormonal'],
		['am i pregnant', 'pregnancy'],
		["what's wrong with me", 'other'],
	])('recognizes the diagnosis request "%s"', (text, category) => {
		expect(triageMessage(text)).toEqual({ level: 'diagnosis_request', category });
	});

	it('does not read a question about a condition as a diagnosis request', () => {
		expect(triageMessage('How is PCOS diagnosed?').level).toBe('routine');
	});

	it('puts an emergency before a diagnosis request', () => {
		expect(triageMessage('Do I have a UTI? Fever and my back hurts').level).toBe('urgent');
	});

	it('returns a level for any text', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (text) => {
				expect(['urgent', 'diagnosis_request', 'routine']).toContain(triageMessage(text).level);
			}),
		);
	});
});
