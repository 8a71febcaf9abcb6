category: nightlife
subcategory: live_music
district: friedrichshain-kreuzberg
lat: 52.50039
lng: 13.42216
address: Oranienstraße 190, 10999 Berlin
tags: [indoor]
images: [punk-guitar.svg]
sourceName: SO36
sourceUrl: https://www.so36.de
publishedAt: 2027-01-10
