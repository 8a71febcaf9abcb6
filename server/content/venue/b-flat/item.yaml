category: nightlife
subcategory: live_music
district: mitte
lat: 52.52355
lng: 13.40699
address: Dircksenstraße 40, 10178 Berlin
openingHours: Mo-Su 20:00-01:00
tags: [indoor]
images: [double-bass.svg]
sourceName: b-flat
sourceUrl: http://b-flat-berlin.de/
publishedAt: 2027-01-10
