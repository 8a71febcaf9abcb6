category: nightlife
subcategory: club
district: friedrichshain-kreuzberg
lat: 52.51117
lng: 13.44304
address: Am Wriezener Bahnhof, 10243 Berlin
tags: [indoor]
images: [nightlife.svg]
sourceName: Berghain
sourceUrl: https://www.berghain.de
publishedAt: 2027-01-10
