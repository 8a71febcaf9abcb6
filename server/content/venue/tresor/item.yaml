category: nightlife
subcategory: club
district: mitte
lat: 52.51068
lng: 13.41948
address: Köpenicker Straße 70, 10179 Berlin
tags: [indoor]
images: [techno-vault.svg]
sourceName: Tresor Berlin
sourceUrl: https://tresorberlin.com
publishedAt: 2027-01-10
