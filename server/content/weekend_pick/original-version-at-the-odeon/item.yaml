category: cinema
district: tempelhof-schoeneberg
lat: 52.48205
lng: 13.34965
address: Hauptstraße 116, 10827 Berlin
tags: [indoor]
images: [subtitled-film.svg]
linkedPlaceIds: [odeon, rueyam]
sourceName: Yorck Kinos
sourceUrl: https://yorck.de/kinos/odeon
publishedAt: 2027-01-10
