import { flight, inDays, segment } from './people.js'

/** A fortnight in Japan that starts this many days from today. */
export function japan(startsIn) {
  const day = (number) => inDays(startsIn + number - 1)
  return {
    startDate: day(1),
    endDate: day(14),
    segments: [
      flight({
        code: 'BA 7',
        from: 'LHR',
        to: 'HND',
        at: `${day(1)} 19:00`,
        tz: 'Europe/London',
        until: `${day(2)} 17:50`,
        endTz: 'Asia/Tokyo',
        confirmationNo: 'QX7L2M',
      }),
      segment({
        type: 'transfer',
        title: 'Car to the hotel',
        at: `${day(2)} 18:45`,
        address: 'Haneda Terminal 3, Arrivals',
        dropOffAddress: '1-5-6 Otemachi & Annex, Tokyo',
        driver: { name: 'Kenji Mori', phone: '+819012345678', vehicle: 'Black Alphard' },
      }),
      segment({
        type: 'hotel',
        title: 'Hotel Aoi',
        at: `${day(2)} 19:45`,
        until: `${day(7)} 11:00`,
        address: '1-5-6 Otemachi, Tokyo',
        confirmationNo: 'AOI-55120',
        notes: 'Garden suite. <b>Late</b> arrival noted.',
        contacts: [{ name: 'Concierge', phone: '+81312345678' }],
      }),
      segment({ type: 'dining', title: 'Sushi counter', at: `${day(4)} 19:00` }),
      segment({ type: 'cruise', title: 'Inland Sea', at: `${day(8)} 15:00`, until: `${day(11)} 10:00` }),
      segment({ type: 'tour', title: 'Temple walk', at: `${day(12)} 09:30` }),
      segment({
        type: 'transfer',
        title: 'Car to Haneda',
        at: `${day(14)} 06:00`,
        driver: { name: 'Aiko Sato', phone: '+818012345678' },
      }),
    ],
  }
}
