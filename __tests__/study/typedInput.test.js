import * as v from 'valibot';
import { typedExamDate, typedMemo, typedTargetMinutes, typedTime } from '../../src/study/typedInput';

const date = typedExamDate('2027-01-07');
const refusalOf = (schema, text) => v.safeParse(schema, text, { abortPipeEarly: true }).issues?.[0].message;

test.each([
  '2027-11-14',
  '２０２７／１１／１４',
  ' 2027.11.14 ',
  '20271114',
  '2027年11月14日（日）',
  '2027年11月14日 日曜日',
  '令和９年11月14日',
  'r9.11.14',
  '２０２７ー１１ー１４',
])('the date %s is 14 November 2027', text => expect(v.parse(date, text)).toBe('2027-11-14'));

test('an empty date is no date', () => expect(v.parse(date, '　')).toBeNull());

test.each([
  ['11/14', '年・月・日の順'],
  ['11/12/2027', '年・月・日の順'],
  ['27/11/14', '西暦4桁'],
  ['2027/2/29', 'カレンダーにない'],
  ['2027/1/6', '過ぎた日付'],
  ['2072/11/14', '5年以内'],
])('the date %s is refused with its cause', (text, cause) => expect(refusalOf(date, text)).toContain(cause));

test.each([
  ['10', 10],
  ['３００', 300],
  [' 45 分', 45],
  ['1時間半', 90],
  ['2時間15分', 135],
])('the target %s is %i minutes', (text, minutes) => expect(v.parse(typedTargetMinutes, text)).toBe(minutes));

test.each([
  ['9', '10分から'],
  ['301', '300分'],
  ['', '整数'],
  ['30.5', '整数'],
  ['-30', '整数'],
])('the target "%s" is refused with its cause', (text, cause) =>
  expect(refusalOf(typedTargetMinutes, text)).toContain(cause),
);

test.each([
  ['7:30', '07:30'],
  ['０７：３０', '07:30'],
  ['730', '07:30'],
  ['7時半', '07:30'],
  ['午後9時5分', '21:05'],
  ['9:00 PM', '21:00'],
  ['21', '21:00'],
  ['0:00', '00:00'],
])('the time %s is %s', (text, time) => expect(v.parse(typedTime, text)).toBe(time));

test.each([
  ['24:00', '23:59まで'],
  ['7:60', '23:59まで'],
  ['', '23:59まで'],
  ['午後12時', '昼か夜か'],
])('the time "%s" is refused with its cause', (text, cause) => expect(refusalOf(typedTime, text)).toContain(cause));

test('a memo holds 2,000 code points, with CRLF as one', () => {
  expect(v.parse(typedMemo, `${'𠮟'.repeat(1998)}\r\nあ`)).toBe(`${'𠮟'.repeat(1998)}\nあ`);
  expect(refusalOf(typedMemo, 'あ'.repeat(2003))).toContain('あと3字');
  expect(refusalOf(typedMemo, ' \n')).toContain('入力してください');
});
